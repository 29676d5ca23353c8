import { screen } from '@testing-library/react-native';
import { ChipRow } from '@/components/shared/ChipRow';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { renderWithProviders } from '@test/support/renderWithProviders';

const OPTIONS = [
  { id: 'length', label: 'Length' },
  { id: 'mass', label: 'Mass' },
];

describe.each(Object.entries({ ChipRow, SegmentedControl }))('%s', (_name, Control) => {
  const onSelect = jest.fn();
  const element = (
    <Control
      accessibilityLabel="Category"
      options={OPTIONS}
      selectedId="mass"
      onSelect={onSelect}
    />
  );

  test('only the selected option is checked', async () => {
    await renderWithProviders(element);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Mass');
  });

  test('pressing an option reports its id', async () => {
    const { user } = await renderWithProviders(element);

    await user.press(screen.getByRole('radio', { name: 'Length' }));

    expect(onSelect.mock.calls).toEqual([['length']]);
  });
});
