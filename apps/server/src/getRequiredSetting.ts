import type { Settings } from './settings';

/** Returns the setting `name`, which the presence of the setting `requiredBy` makes mandatory. */
export function getRequiredSetting<Name extends keyof Settings>(
  settings: Settings,
  name: Name,
  requiredBy: keyof Settings,
): NonNullable<Settings[Name]> {
  const value = settings[name];
  if (!value) throw new Error(`Invalid settings: ${name} is required when ${requiredBy} is set.`);
  return value;
}
