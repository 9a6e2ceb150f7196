import { render, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LongList } from './LongList';

// Nothing is measured here, and FlashList's own jestSetup names an export that it lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

it.each([
  { count: 100, startIndex: 0, isAway: true },
  { count: 100, startIndex: 97, isAway: false },
  { count: 100, startIndex: undefined, isAway: false },
  { count: 3, startIndex: 0, isAway: false },
  { count: 7, startIndex: 5, isAway: false },
])(
  'tells on opening whether the end is out of sight: %j',
  async ({ count, startIndex, isAway }) => {
    const onAwayFromEnd = jest.fn();
    render(
      <LongList
        {...{ isChat: true, startIndex, onAwayFromEnd, rowHeight: 100, endPadding: 0 }}
        items={Array.from({ length: count }, (_, index) => `Line ${index}`)}
        keyOf={(line) => line}
        renderItem={(line) => <Text>{line}</Text>}
      />,
    );
    await waitFor(() => expect(onAwayFromEnd).toHaveBeenLastCalledWith(isAway));
  },
);
