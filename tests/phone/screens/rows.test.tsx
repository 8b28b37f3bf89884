import { fireEvent, screen } from '@testing-library/react-native';

import { button, newPhone, press, ringAt, settle, start } from './support/phone';

const touchAt = (pageX, pageY) => ({ nativeEvent: { pageX, pageY } });

test('a screen reader’s Later action postpones a row, which says that it has an early alert', async () => {
  const world = await newPhone();
  await world.add('Dentist', '2027-01-06T14:30', { earlyAlerts: [30] });
  await start(world);
  const row = button(/^Dentist.*has an early alert/);
  await settle(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'later' } }),
  );
  await press('Tomorrow');
  expect(world.linesOn('2027-01-07')).toEqual(['2027-01-07T14:30 Dentist upcoming']);
  await press('Undo');
  expect(world.linesOn('2027-01-06')).toEqual(['2027-01-06T14:30 Dentist upcoming']);
});

test('a double tap on Done answers one alarm, and a screen reader can answer the next at once', async () => {
  const world = await newPhone();
  for (const title of ['A', 'B']) {
    await world.add(title, '2027-01-06T11:00', { fullScreen: true });
    // Tasks made in the same millisecond would be ordered by their random ids.
    world.clock.instant += 1;
  }
  await ringAt(world, '2027-01-06T11:00');
  await start(world);
  await settle(() => jest.advanceTimersByTime(1000));
  await settle(() => fireEvent.press(button('Done'), touchAt(200, 600)));
  await settle(() => fireEvent.press(button('Done'), touchAt(210, 612)));
  expect(screen.getByText('2 of 2')).toBeTruthy();
  await settle(() => fireEvent(button('Done'), 'accessibilityTap'));
  expect(world.linesOn('2027-01-06')).toEqual([
    '2027-01-06T11:00 A done',
    '2027-01-06T11:00 B done',
  ]);
});
