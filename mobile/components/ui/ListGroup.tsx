import { Children, Fragment, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each pair. */
export function ListGroup({ children, ...viewProps }: Omit<ViewProps, 'style'>): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Card style={styles.group} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { paddingVertical: 0 } });
