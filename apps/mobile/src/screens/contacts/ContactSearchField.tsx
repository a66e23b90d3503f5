import type { ReactElement } from 'react';
import { SearchField } from '../../components/SearchField';

interface ContactSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function ContactSearchField(props: ContactSearchFieldProps): ReactElement {
  return <SearchField label="Search contacts" placeholder="Name or number" {...props} />;
}
