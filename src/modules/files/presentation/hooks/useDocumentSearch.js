import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { documentQuery } from '#rules/files';
import { problemWith } from '#rules/text';
import { useAction } from '@/shared/hooks/useAction';
import { useMember, useMembersOnly } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/hooks/useOnline';
import { useStored } from '@/shared/hooks/useStored';
import { ROUTES } from '@/shared/lib/routes';
import { addLink, searchDocuments } from '../../infrastructure/links';

export function useDocumentSearch() {
  const membersOnly = useMembersOnly();
  const [query, setQuery] = useStored('document-query', '');
  const [documents, setDocuments] = useState();
  const searching = useAction(searchDocuments, (found) => setDocuments(found));
  const problem = problemWith(documentQuery, query);
  const canSearch = useOnline() && !problem;

  function search() {
    if (!canSearch) return;
    Keyboard.dismiss();
    setDocuments(undefined);
    membersOnly(searching.run)(query);
  }

  return { query, setQuery, problem: query.trim() ? problem : undefined, canSearch, search, searching, documents };
}

/** The action that has a found document analysed, and opens its key points. */
export function useQuickRead(found) {
  const navigation = useNavigation();
  const member = useMember()?.id;
  return useAction(
    () => addLink(member, found),
    (fileId) => navigation.navigate(ROUTES.file, { fileId, tab: 'keyPoints' }),
  );
}
