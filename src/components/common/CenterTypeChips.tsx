import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { colors, sizes } from '../../constants/theme';
import type { CenterType } from '../../domain/ecomap';
import { ChipGroup, type ChipOption } from './ChipGroup';

interface CenterTypeChipsProps {
  value: CenterType;
  onChange: (value: CenterType) => void;
  isDisabled?: boolean;
}

const OPTIONS: ChipOption<CenterType>[] = [
  {
    value: 'person',
    label: 'Person',
    renderGraphic: (color = colors.PRIMARY) => (
      <UserRound size={sizes.ICON} color={color} />
    ),
  },
  {
    value: 'family',
    label: 'Family',
    renderGraphic: (color = colors.PRIMARY) => (
      <UsersRound size={sizes.ICON} color={color} />
    ),
  },
];

export function CenterTypeChips(props: CenterTypeChipsProps): ReactElement {
  return (
    <ChipGroup label="Who is in the centre?" options={OPTIONS} {...props} />
  );
}
