/** Costs are in nats. `npm run fit` looks for better values on labelled folders. */
export const SETTINGS = {
  chords: {
    switchCost: 3,
    /** How much the model's doubt about a change adds to that. */
    changeWeight: 0.5,
    /** An edge this near a beat moves onto it. */
    snapMs: 100,
  },
  qualities: {
    switchCost: 8,
    changeWeight: 4,
    /** Each is the cost of a frame, over that of the plain triad. */
    seventhCost: 0.3,
    majorSeventhCost: 0.5,
    minorSeventhCost: 0.3,
    alteredFifthCost: 4,
    suspendedCost: 3.8,
    powerChordCost: 4.8,
    inversionCost: 0.3,
  },
  tempo: {
    /** Listeners tap near this tempo, give or take a spread in octaves. */
    preferredBpm: 115,
    spreadOctaves: 1,
    /** The share of a period's score that comes from twice, and goes for half, its length. */
    doubleWeight: 0.3,
    halfWeight: 0.3,
    /** The same for bar lines, against the weight of the beats. */
    barWeight: 2,
    halfBarWeight: 0.8,
  },
  beats: {
    /** The cost of an interval's squared log ratio to the period. */
    tightness: 60,
    /** A beat that stands out less than this from the onsets around it is faint. */
    leastContrast: 0.25,
    barSlipCost: 10,
  },
};

export type Settings = typeof SETTINGS;
