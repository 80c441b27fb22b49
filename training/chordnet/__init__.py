"""Trains Chord Finder's model and exports it as ONNX."""
