import { render, screen } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput } from 'react-native';
import { listUnlabelledControls } from './unlabelled-controls';

it.each([
  ['a Pressable without a role', <Pressable aria-label="Save" onPress={jest.fn()} />],
  ['a Pressable without a label', <Pressable role="button" onPress={jest.fn()} />],
  ['a pressable Text', <Text onPress={jest.fn()}>Save</Text>],
  ['a TextInput without a label', <TextInput />],
  ['a Switch without a label', <Switch />],
])('reports %s', (_description, control) => {
  render(control);

  expect(listUnlabelledControls(screen.UNSAFE_root)).toHaveLength(1);
});
