import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePalette} from '~context/PaletteContext';
import {useSearch} from '~hooks/useSearch';
import {BottomSheet} from './BottomSheet';
import {Divider} from './Divider';
import {NoResultsView} from './EmptyView';
import {ListRow} from './ListRow';
import {RowList} from './RowList';
import {SearchField} from './SearchField';
import {VirtualList} from './VirtualList';

const MAX_PLAIN_OPTION_COUNT = 8;

function getOptionText({label, description = ''}) {
  return `${label} ${description}`;
}

function getOptionKey(option) {
  return String(option.value);
}

function OptionRow({option, isSelected, onSelect}) {
  const palette = usePalette();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={option.icon}
      tone={option.tone}
      title={option.label}
      subtitle={option.description}
      trailing={isSelected && <Check size={20} color={palette.link} />}
      onPress={() => onSelect(option.value)}
    />
  );
}

function SearchableOptions({options, value, onSelect}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = useSearch(options, getOptionText, query);

  return (
    <>
      <SearchField
        placeholder={t('common.search')}
        value={query}
        onChange={setQuery}
      />
      <VirtualList
        data={matchingOptions}
        keyExtractor={getOptionKey}
        renderItem={({item}) => (
          <OptionRow
            option={item}
            isSelected={item.value === value}
            onSelect={onSelect}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoResultsView query={query} />}
        contentContainerStyle={undefined}
      />
    </>
  );
}

/**
 * Picks one of `options`, each `{value, label, description?, icon?, tone?}`, and closes.
 * A long list is searchable and virtualized.
 */
export function OptionSheet({
  title,
  subtitle,
  options,
  value,
  onSelect,
  onClose,
  footer,
}) {
  const isLong = options.length > MAX_PLAIN_OPTION_COUNT;

  function selectOption(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      hasList={isLong}
      footer={footer}>
      {isLong ? (
        <SearchableOptions
          options={options}
          value={value}
          onSelect={selectOption}
        />
      ) : (
        <RowList>
          {options.map(option => (
            <OptionRow
              key={getOptionKey(option)}
              option={option}
              isSelected={option.value === value}
              onSelect={selectOption}
            />
          ))}
        </RowList>
      )}
    </BottomSheet>
  );
}
