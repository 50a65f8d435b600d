from sutura.sweeps import Sweep

SWEEPS: list[Sweep] = []
