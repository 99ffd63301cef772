import { RowGroup } from '../../components/Card';

export function RefreshSection() {
  return <RowGroup title="Refresh and alerts" />;
}
