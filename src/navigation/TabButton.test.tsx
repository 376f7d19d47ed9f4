import { screen } from '@testing-library/react-native';
import { setPlatform } from '../../test/native/platform';
import { renderWithProviders } from '../../test/render';
import { getTabListProps } from './tab-roles';
import { TabButton } from './TabButton';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'button'],
  ['android', 'tab'],
] as const)('on %s, a tab has the role %s', async (platform, role) => {
  setPlatform(platform);

  await renderWithProviders(
    <TabButton
      name="Profile"
      isSelected
      isNarrow={false}
      onPress={jest.fn()}
    />,
  );

  expect(screen.getByRole(role, { name: 'Profile' })).toBeSelected();
});

test.each([
  ['ios', 'tabbar'],
  ['android', undefined],
] as const)(
  'on %s, the container has the accessibilityRole %s',
  (platform, role) => {
    setPlatform(platform);

    expect(getTabListProps().accessibilityRole).toBe(role);
  },
);
