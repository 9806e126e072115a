import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListGroup, ListRow } from './ListRow';
import type { Option } from './OptionList';
import { Section } from './Section';

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A choice between a few options that are all visible. */
export function RadioGroup<Value extends string>({
  title,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title}>
        <ListGroup>
          {options.map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              leading={
                option.value === value ? (
                  <Icon name="radio-button-on" size={24} color="primary" />
                ) : (
                  <Icon name="radio-button-off" size={24} color="textMuted" />
                )
              }
              onPress={() => onChange(option.value)}
            />
          ))}
        </ListGroup>
      </View>
    </Section>
  );
}
