import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {IconButton} from '~components/Common';
import {getPeriodUnit, isSupportedPeriod, shiftPeriod} from '~domain/periods';

const DIRECTIONS = {
  previous: {icon: ChevronLeft, step: -1},
  next: {icon: ChevronRight, step: 1},
};

/** Calls `onChange` with the year or month beside `period`. `direction` is 'previous' or 'next'; `variant` is IconButton's. */
export function PeriodArrow({direction, period, variant, onChange}) {
  const {t} = useTranslation();
  const {icon, step} = DIRECTIONS[direction];
  const adjacentPeriod = shiftPeriod(period, step);

  return (
    <IconButton
      icon={icon}
      label={t(`common.arrows.${direction}.${getPeriodUnit(period)}`)}
      variant={variant}
      isDisabled={!isSupportedPeriod(adjacentPeriod)}
      onPress={() => onChange(adjacentPeriod)}
    />
  );
}
