import * as v from 'valibot';

export const MIN_ZOOM_SECONDS = 2;
export const MAX_ZOOM_SECONDS = 60;
const DEFAULT_ZOOM_SECONDS = 8;

const UiPrefsSchema = v.object({
  followEnabled: v.fallback(v.boolean(), true),
  zoomSecondsPerView: v.fallback(
    v.pipe(
      v.number(),
      v.minValue(MIN_ZOOM_SECONDS),
      v.maxValue(MAX_ZOOM_SECONDS),
    ),
    DEFAULT_ZOOM_SECONDS,
  ),
  leftHanded: v.fallback(v.boolean(), false),
  simpleChords: v.fallback(v.boolean(), false),
});

export type UiPrefs = v.InferOutput<typeof UiPrefsSchema>;

export const DEFAULT_PREFS: UiPrefs = v.getFallbacks(UiPrefsSchema);

const StoredPrefsSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), UiPrefsSchema),
  DEFAULT_PREFS,
);

/** Whatever is missing or unreadable takes its default, field by field. */
export function parsePrefs(stored: string | null): UiPrefs {
  return v.parse(StoredPrefsSchema, stored);
}
