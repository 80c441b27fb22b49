"""The graph that ships: signal front end, harmony network and rhythm network."""
