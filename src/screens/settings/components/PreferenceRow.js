import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, OptionSheet} from '~components/Common';
import {usePreference} from '~hooks/usePreference';

/** Shows setting `name` and opens a sheet to pick one of `values`. */
export function PreferenceRow({name, icon, values}) {
  const {t} = useTranslation();
  const [selectedValue, setSelectedValue] = usePreference(name);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`settings.preferences.${name}.title`);
  const getLabel = value => t(`settings.preferences.${name}.${value}`);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={getLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={values.map(value => ({value, label: getLabel(value)}))}
          value={selectedValue}
          onSelect={setSelectedValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
