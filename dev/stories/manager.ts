import { addons } from 'storybook/manager-api';

// No add-on has anything to show in the panel.
addons.setConfig({ layoutCustomisations: { showPanel: () => false } });
