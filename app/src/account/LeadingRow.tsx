import type { ComponentProps, ReactElement } from 'react';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';

/** A row that opens a page or a sheet. */
export function LeadingRow(props: ComponentProps<typeof Row>): ReactElement {
  return <Row {...props} trailing={<Icon name="chevron-right" size={20} color="greyText" />} />;
}
