import {useTranslation} from 'react-i18next';
import {ListRow, RowCard, SectionHeading, SwitchRow} from '~components/Common';
import {REMINDER_RULES} from '~domain/reminders';
import {useReminderSettings} from '~hooks/useReminders';
import {REMINDER_APPEARANCE} from './reminderAppearance';

/** Describes each kind of reminder, with its switch while reminders are on. */
export function ReminderKinds() {
  const {t} = useTranslation();
  const {status, settings, changeSettings} = useReminderSettings();

  function renderRule({kind, setting}) {
    const rowProps = {
      ...REMINDER_APPEARANCE[kind],
      title: t(`reminders.kinds.${kind}`),
      subtitle: t(`reminders.kindHints.${kind}`),
    };
    return status === 'on' ? (
      <SwitchRow
        key={kind}
        {...rowProps}
        value={settings[setting]}
        onChange={isOn => changeSettings({[setting]: isOn})}
      />
    ) : (
      <ListRow key={kind} {...rowProps} />
    );
  }

  return (
    <>
      <SectionHeading title={t('reminders.kindsHeading')} />
      <RowCard>{REMINDER_RULES.map(renderRule)}</RowCard>
    </>
  );
}
