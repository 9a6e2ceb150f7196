import type { ImportKind } from '@contact-center/contract/imports';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { download } from '@/api/client';
import { useAction } from '@/api/queries';
import { Button } from '@/components/Button';
import type { MenuItem } from '@/components/Menu';
import { defineTexts } from '@/i18n';

// Apart from the wizard's texts, which only its own route should download.
const { useT } = defineTexts(
  'csv',
  { export: 'Export CSV', import: 'Import CSV' },
  { export: '导出 CSV', import: '导入 CSV' },
);

interface CsvExport {
  /** Below /api, with any query string. */
  path: string;
  fileName: string;
}

/** A menu item that downloads a CSV file. */
export function useCsvExport({ path, fileName }: CsvExport) {
  const { run, busy } = useAction(() => download(path, fileName));
  return { label: useT()('export'), icon: Download, onPress: () => run(), busy };
}

/** A menu item that opens the import wizard. */
export function useCsvImport(kind: ImportKind): MenuItem {
  return { label: useT()('import'), icon: Upload, onPress: () => router.push(`/import/${kind}`) };
}

export function ExportButton({ label, ...file }: CsvExport & { label?: string }) {
  const item = useCsvExport(file);
  return <Button {...item} label={label ?? item.label} />;
}
