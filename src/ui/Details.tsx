import type { ReactElement } from 'react';
import { speak } from '../theory/spoken';
import { Text } from './Text';

type Props = { items: (string | null | false)[] };

/** A quiet line of the facts that apply, such as "sounds as A · capo 2". */
export function Details({ items }: Props): ReactElement | null {
  const facts = items.filter(Boolean);
  return facts.length === 0 ? null : (
    <Text aria-label={speak(facts.join(', '))} variant="caption" tone="pencil">
      {facts.join(' · ')}
    </Text>
  );
}
