import { useColourName } from '@Components/Colours/useColourName';
import { Chip } from '@Components/ui/Chip';
import { Icon } from '@Components/ui/Icon';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTheme } from '@Hooks/useTheme';
import type { Offer } from '@Planner/quickEntry';

import { offerWords } from './offerWords';

interface Props {
  offer: Omit<Offer, 'id'>;
  /** It answers an amber line. */
  isDoubtful?: boolean;
  onPress: () => void;
}

/** A reading of the typed words, which is applied only when tapped. */
export function OfferChip({ offer, isDoubtful, onPress }: Props) {
  const theme = useTheme();
  const today = usePlanner((state) => state.now.day);
  const label = offerWords(offer, today, useFormats(), useColourName());
  const resting = isDoubtful ? { card: theme.warningCard, text: theme.warning } : theme;
  return (
    <Chip
      label={label}
      resting={resting}
      after={<Icon name="add" size={16} colour={resting.text} />}
      onPress={onPress}
    />
  );
}
