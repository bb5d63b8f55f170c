import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ListRow, RowCard, SectionHeading} from '~components/Common';
import {DatePicker} from '~components/Form';
import {usePalette} from '~context/PaletteContext';
import {STATUS_DATE_FIELDS} from '~domain/projectStatus';
import {useFormatters} from '~hooks/useFormatters';
import {useProjectSchedule} from '~hooks/useProjectSchedule';
import {useToday} from '~hooks/useToday';

/** The dates on which `project` reached each status. Each can be corrected. */
export function StatusHistory({project}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {formatDate} = useFormatters();
  const today = useToday();
  const {moveStatusDate} = useProjectSchedule();
  const [editedStatus, setEditedStatus] = useState(null);

  const getStatusDate = status => project[STATUS_DATE_FIELDS[status]];
  const reachedStatuses = Object.keys(STATUS_DATE_FIELDS).filter(getStatusDate);
  if (reachedStatuses.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeading title={t('projects.history')} />
      <RowCard>
        {reachedStatuses.map(status => (
          <ListRow
            key={status}
            title={t(`projects.statusDates.${status}`)}
            trailing={
              <>
                <AppText color="secondaryText">
                  {formatDate(getStatusDate(status), 'medium')}
                </AppText>
                <Pencil size={16} color={palette.secondaryText} />
              </>
            }
            onPress={() => setEditedStatus(status)}
          />
        ))}
      </RowCard>
      {editedStatus && (
        <DatePicker
          title={t(`projects.statusDates.${editedStatus}`)}
          date={getStatusDate(editedStatus)}
          maxDate={today}
          onChange={date => moveStatusDate(project, editedStatus, date)}
          onClose={() => setEditedStatus(null)}
        />
      )}
    </>
  );
}
