import { memo } from 'react';

import type { Binding } from '@app/hooks/useForm';

import ParsedField from './ParsedField';
import type { FieldLook } from './TextField';

/** One entry a line. Codes may also be pasted with tabs, commas or semicolons between them. */
function ListField(field: FieldLook & Binding<string[]>) {
  const separator = field.isCode ? /[\n\t,;]/ : '\n';
  return (
    <ParsedField<string[]>
      multiline
      {...field}
      format={entries => entries.join('\n')}
      parse={text =>
        [...new Set(text.split(separator).map(entry => entry.trim()))].filter(
          Boolean,
        )
      }
    />
  );
}

export default memo(ListField);
