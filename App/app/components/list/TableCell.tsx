import { memo } from 'react';
import { View } from 'react-native';

import Text from '../Text';
import { cellStyle, type Column } from './Column';

function TableCell<Row>({ row, column }: { row: Row; column: Column<Row> }) {
  const content = column.render(row);
  return (
    <View role="cell" style={cellStyle(column)}>
      {typeof content === 'object' && content ? (
        content
      ) : (
        <Text
          size={column.isCode ? 'detail' : 'body'}
          isCode={column.isCode}
          weight={column.isNumber ? 'semibold' : undefined}
          numberOfLines={1}
        >
          {(content ?? '') === '' ? '–' : content}
        </Text>
      )}
    </View>
  );
}

export default memo(TableCell) as typeof TableCell;
