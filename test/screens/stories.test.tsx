import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { View } from 'react-native';

import { render, screen, waitFor } from '@testing-library/react-native';

import { createI18n } from '@app/locales/createI18n';

import Stage from '../../dev/stories/Stage';

const kit = join(__dirname, '../../App/app/components');

const stories = readdirSync(kit, { recursive: true })
  .filter(file => file.endsWith('.stories.tsx'))
  .flatMap(file => {
    const { default: meta, ...named } = jest.requireActual(join(kit, file));
    return Object.entries(named).map(([name, Story]) => [
      `${file}: ${name}`,
      Story,
      meta,
    ]);
  });

test.each(stories)('%s draws something', async (_, Story, { parameters }) => {
  const i18n = await createI18n('ru');
  render(
    <Stage
      device={{ scanner: {} }}
      appearance="dark"
      i18n={i18n}
      {...parameters}
    >
      <View testID="story">
        <Story />
      </View>
    </Stage>,
  );
  await waitFor(() =>
    expect(screen.getByTestId('story')).not.toBeEmptyElement(),
  );
});
