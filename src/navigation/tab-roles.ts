import { Platform, type Role, type ViewProps } from 'react-native';

// React Native maps `tab` and `tablist` to no iOS trait, so VoiceOver would read plain text.
// It announces buttons inside a `tabbar` as tabs. Android has no `tabbar` role.

export function getTabRole(): Role {
  return Platform.OS === 'ios' ? 'button' : 'tab';
}

export function getTabListProps(): ViewProps {
  // Without `collapsable: false`, view flattening would remove the container or move the tabs out of it.
  return Platform.OS === 'ios'
    ? { accessibilityRole: 'tabbar', collapsable: false }
    : { role: 'tablist' };
}
