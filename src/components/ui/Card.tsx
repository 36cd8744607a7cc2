import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';

/** Brings no padding of its own: give it `p-4`, or rows that have theirs. */
export function Card({ className = '', ...rest }: ViewProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-card border border-line bg-card ${className}`}
      {...rest}
    />
  );
}

export function Divider({ className = '' }: { className?: string }): ReactElement {
  return <View className={`h-px bg-line ${className}`} />;
}

/** Puts `by` between the children that are there. */
export function Separated({ by, children }: PropsWithChildren<{ by: ReactNode }>): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && by}
      {child}
    </Fragment>
  ));
}

/** A card of rows with hairlines between them. */
export function RowGroup({ children, ...rest }: ViewProps): ReactElement {
  return (
    <Card {...rest}>
      <Separated by={<Divider className="ml-4" />}>{children}</Separated>
    </Card>
  );
}

/** A small heading over its cards. */
export function Section({
  title,
  aside,
  children,
}: PropsWithChildren<{ title: string; aside?: ReactNode }>): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <Text role="heading" aria-level={2} variant="label" tone="faint" bold className="shrink">
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}

/** Quiet words that close a page. */
export function Footnote({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="label" tone="faint" className="px-2 py-2 text-center">
      {children}
    </Text>
  );
}
