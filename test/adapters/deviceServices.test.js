import * as fileSystem from 'expo-file-system';
import * as imagePicker from 'expo-image-picker';
import { createDeviceServices } from '../../src/adapters/deviceServices';
import { createTestPhone } from '../support/testPhone';

function listMembers(services) {
  return Object.entries(services).map(([name, service]) => [name, Object.keys(service).sort()]);
}

test('the phone gets the same services as the tests', () => {
  expect(listMembers(createDeviceServices())).toEqual(listMembers(createTestPhone().services));
});

test('the fake image picker has only functions that the installed module has', () => {
  const { device, ...fakeFunctions } = createTestPhone().modules.imagePicker;

  expect(Object.keys(imagePicker)).toEqual(expect.arrayContaining(Object.keys(fakeFunctions)));
});

test('the fake file modes equal those of the installed module', () => {
  expect(fileSystem.FileMode).toMatchObject(createTestPhone().modules.fileSystem.FileMode);
});
