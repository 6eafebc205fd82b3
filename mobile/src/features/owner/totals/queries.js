import { useMutation } from '@tanstack/react-query';
import { csvNameOf, withByteOrderMark } from '#rules/totals.js';
import { request } from '../../../api/client';
import { keys } from '../../../api/keys';
import { useRead } from '../../../api/read';
import { saveCsv } from '../../../services/saveFile';

export const useTotals = (range) =>
  useRead([...keys.bookings, 'totals', range], '/owner/totals', { params: range });

async function download(range) {
  const text = await request({ url: '/owner/bookings.csv', params: range });
  // Reading a reply as text drops the server's mark.
  await saveCsv(csvNameOf(range), withByteOrderMark(text));
}

export const useCsvDownload = () => useMutation({ mutationFn: download });
