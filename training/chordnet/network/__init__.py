"""The signal front end, the networks, and the graph that ships."""
