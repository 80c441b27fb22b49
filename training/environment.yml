name: chordnet
channels:
  - conda-forge
dependencies:
  - python=3.11
  - pytorch-cpu=2.13
  - numpy=2.4
  - scipy=1.17
  - onnx=1.22
  - mido=1.2
  - mir_eval=0.8
  - pysoundfile=0.14
  - mypy
  - ruff
