import { isEqual, type Parsed, type TypingProblem } from '@corkloom/core';
import { useEffect, useState } from 'react';
import type { CardInputProps } from '../../parts/CardInput';

interface ParsedField<Value> {
  isEditing: boolean;
  value: Value;
  /** The value as it is written. */
  text: string;
  parse: (typed: string) => Parsed<Value>;
  onChange: (value: Value) => void;
  onEnter: () => void;
}

interface Typed<Value> {
  text: string;
  before: Value;
  problem?: TypingProblem;
  isFinished?: boolean;
}

const PAUSE_MS = 900;
const UNASSISTED = {
  autoCorrect: false,
  spellCheck: false,
  autoCapitalize: 'none',
  selectTextOnFocus: true,
} as const;

/**
 * A field whose text stands for a value. Good text is saved as it is typed. Bad text puts the earlier
 * value back, so that no half-typed one is kept, and is explained once the person stops typing.
 */
export function useParsedField<Value>({
  isEditing,
  value,
  text,
  parse,
  onChange,
  onEnter,
}: ParsedField<Value>): {
  input: Pick<CardInputProps, 'value' | 'onChangeText' | 'onEnter' | keyof typeof UNASSISTED>;
  problem?: TypingProblem;
  /** Call when a control changes the value, so that the field shows it. */
  forget: () => void;
} {
  const [typed, setTyped] = useState<Typed<Value>>();
  if (typed && !isEditing) setTyped(undefined);

  useEffect(() => {
    if (!typed?.problem || typed.isFinished) return undefined;
    const pause = setTimeout(() => setTyped({ ...typed, isFinished: true }), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  return {
    problem: typed?.isFinished ? typed.problem : undefined,
    forget: () => setTyped(undefined),
    input: {
      ...UNASSISTED,
      value: typed?.text ?? text,
      onEnter: () => (typed?.problem ? setTyped({ ...typed, isFinished: true }) : onEnter()),
      onChangeText(next) {
        const before = typed ? typed.before : value;
        const parsed = { value: before, problem: undefined, ...parse(next) };
        setTyped({
          text: next,
          before,
          problem: parsed.problem,
          isFinished: !!parsed.problem && typed?.isFinished,
        });
        if (!isEqual(parsed.value, value)) onChange(parsed.value);
      },
    },
  };
}
