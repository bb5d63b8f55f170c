import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectLanguage} from '~redux/selectors/languageSelectors';
import {createFormatters} from '~translations/formatters';
import {useToday} from './useToday';

export function useFormatters() {
  const language = useSelector(selectLanguage);
  const today = useToday();
  return useMemo(() => createFormatters(language, today), [language, today]);
}
