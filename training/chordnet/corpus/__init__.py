"""Turns rendered and recorded audio into cached, labelled spectra."""
