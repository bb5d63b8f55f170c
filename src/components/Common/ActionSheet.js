import {BottomSheet} from './BottomSheet';
import {ListRow} from './ListRow';
import {RowList} from './RowList';

/** A menu. Each of `actions` is `{icon, label, description?, tone?, isDestructive?, onPress}`; choosing one closes the sheet. */
export function ActionSheet({title, subtitle, actions, onClose}) {
  return (
    <BottomSheet title={title} subtitle={subtitle} onClose={onClose}>
      <RowList>
        {actions.map(
          ({icon, label, description, tone, isDestructive, onPress}) => (
            <ListRow
              key={label}
              icon={icon}
              tone={isDestructive ? 'red' : tone}
              title={label}
              titleColor={isDestructive ? 'danger' : 'text'}
              subtitle={description}
              trailing={null}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ),
        )}
      </RowList>
    </BottomSheet>
  );
}
