import Bowser from 'bowser';

export interface DeviceLabel {
  deviceName: string;
  isPhone: boolean;
}

const MAX_AGENT = 300;

/** The phone app names its model, and a browser is known by its User-Agent. */
export function labelDevice(phoneModel?: string, agent?: string): DeviceLabel {
  if (phoneModel) return { deviceName: phoneModel, isPhone: true };
  if (!agent) return { deviceName: '', isPhone: false };
  const { browser, os, platform } = Bowser.parse(agent.slice(0, MAX_AGENT));
  return {
    deviceName: [browser.name, os.name].filter(Boolean).join(' · '),
    isPhone: platform.type === 'mobile' || platform.type === 'tablet',
  };
}
