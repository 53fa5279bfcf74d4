import { screen } from '@testing-library/react-native';
import { launchWith, tap, texts, type } from '../support/app';

const names = () => texts(/^drone \d+$/i);

const launchFleet = size =>
  launchWith(async wallet => {
    for (let number = 1; number <= size; number++) {
      await wallet.addDrone({
        name: `Drone ${number}`,
        model: number === 3 ? 'Mavic' : 'Anafi',
        serialNumber: `SN-${number}X`,
        registrationMark: number === 9 ? 'D-UAVZ' : null,
      });
    }
  });

test('Home sorts drones naturally, ignoring letter case', async () => {
  await launchWith(async wallet => {
    for (const name of ['Drone 10', 'drone 2', 'DRONE 3', 'Drone 1']) {
      await wallet.addDrone({ name });
    }
  });
  expect(names()).toEqual(['Drone 1', 'drone 2', 'DRONE 3', 'Drone 10']);
});

test('eight drones have no search', async () => {
  await launchFleet(8);
  expect(names()).toContain('Drone 1');
  expect(screen.queryByLabelText('Search drones')).toBeNull();
});

test('nine are searched by name, model, serial or mark', async () => {
  await launchFleet(9);
  for (const [query, found] of [
    ['drone 7', ['Drone 7']],
    ['mavic', ['Drone 3']],
    ['sn8x', ['Drone 8']],
    ['uavz', ['Drone 9']],
    ['zeppelin', []],
  ]) {
    await type('Search drones', query);
    expect(names()).toEqual(found);
  }
  expect(texts()).toContain('No drone matches');
});

test('a search does not hide drones once its field has gone', async () => {
  await launchFleet(9);
  await type('Search drones', 'mavic');
  await tap('Drone 3', 'Delete drone', 'Delete');
  expect(names().slice(0, 3)).toEqual(['Drone 1', 'Drone 2', 'Drone 4']);
});

test('a search left behind does not hide a drone that was just added', async () => {
  await launchFleet(9);
  await type('Search drones', 'mavic');
  await tap('Add drone');
  await type('Name', 'Drone 0');
  await tap('Save', 'Back');
  expect(names().slice(0, 2)).toEqual(['Drone 0', 'Drone 1']);
});
