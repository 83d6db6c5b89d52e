import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';

interface DividedListProps {
  children: ReactNode;
}

/** Stacks its child elements with a Divider between each pair. */
export const DividedList = ({ children }: DividedListProps) => (
  <View>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
  </View>
);
