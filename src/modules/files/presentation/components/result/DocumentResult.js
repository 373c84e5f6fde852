import { PagedList, Text } from '@/shared/ui';
import { usePassages } from '../../hooks/usePassages';
import { ResultTabs } from './ResultTabs';

function Original({ file }) {
  return (
    <PagedList
      query={usePassages(file)}
      renderRow={({ text }) => (
        <Text selectable tabIndex={0}>
          {text.trimEnd()}
        </Text>
      )}
    />
  );
}

export function DocumentResult({ file, firstTab }) {
  return <ResultTabs file={file} firstTab={firstTab} original={<Original file={file} />} />;
}
