import { useMemo, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { chordTimes } from '../../chart/chordTimes';
import { keyOf } from '../../chart/lookups';
import { suggestCapo } from '../../guitar/capoAdvice';
import { useCurrentPartIndex } from '../playerContext';
import { practiceChanged } from '../playerSlice';
import { selectShift, selectShownChart } from '../selectors';
import { Banner, BannerButton } from './Banner';

export function CapoBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { segments, parts } = useAppSelector(selectShownChart);
  const shift = useAppSelector(selectShift);
  const part = parts.at(useCurrentPartIndex()) ?? null;
  const times = useMemo(() => chordTimes(segments, part), [segments, part]);
  const advice = suggestCapo(times, part && keyOf(part), shift);
  return (
    advice && (
      <Banner
        label="Capo suggestion"
        title={`Try capo ${advice.capo}`}
        detail={`Play ${advice.shapeNames.join(' ')}`}
      >
        <BannerButton
          kind="bare"
          label="Dismiss"
          onPress={() =>
            dispatch(practiceChanged({ capoSuggestionDismissed: true }))
          }
        />
        <BannerButton
          label="Apply"
          onPress={() => dispatch(practiceChanged({ capo: advice.capo }))}
        />
      </Banner>
    )
  );
}
