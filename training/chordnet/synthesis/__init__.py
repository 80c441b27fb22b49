"""Composes, arranges and renders songs whose labels are exact."""
