import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from './Card';
import {Divider} from './Divider';

/** Stacks `children` with a divider between each two. */
export function RowList({children}) {
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function RowCard({children}) {
  return (
    <Card style={styles.card}>
      <RowList>{children}</RowList>
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: 2}});
