import type { TypingProblem } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../../theme/theme';
import { CardText } from '../../parts/CardWords';

/** Says what is wrong with the field above it. */
export function CardProblem({ problem }: { problem: TypingProblem | 'notAddress' }): ReactElement {
  const { t } = useTranslation('cards');
  return (
    <CardText role="alert" style={useStyles().problem}>
      {t(`problems.${problem}`)}
    </CardText>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  problem: { marginTop: 4, fontSize: 12, lineHeight: 16, color: colors.red },
}));
