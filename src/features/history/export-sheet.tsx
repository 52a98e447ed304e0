import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { type ReactElement, useState } from 'react';

import { PDF_MAX_ROW_COUNT } from '@/core/exports/history-pdf';
import { joinCaption } from '@/core/format/phrases';
import { formatCount } from '@/core/format/quantities';
import type { HistoryFilter } from '@/core/history/history-filter';
import { TYPE_GROUP_LABELS } from '@/core/history/history-wording';
import { describeRefusal } from '@/features/common/error-messages';
import { useHistoryRowCount } from '@/state/history';
import { useProfiles } from '@/state/profiles';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { ListCard } from '@/ui/components/card';
import { IconTile } from '@/ui/components/icon-tile';
import { ProgressBar } from '@/ui/components/progress-bar';
import { ChoiceRow } from '@/ui/forms/choice-row';
import { Sheet } from '@/ui/overlays/sheet';

import { type ExportFormat, useHistoryExport } from './use-history-export';

interface ExportSheetProps {
  filter: HistoryFilter;
  periodLabel: string;
  onClose: () => void;
}

export function ExportSheet({ filter, periodLabel, onClose }: ExportSheetProps): ReactElement {
  const { data: rowCount } = useHistoryRowCount(filter);
  const profile = useProfiles().data?.find(({ id }) => id === filter.profileId);
  const [format, setFormat] = useState<ExportFormat>('csv');
  const { run, isPending, progress, errorMessage } = useHistoryExport(filter, onClose);
  const isTooLongForPdf = rowCount !== undefined && rowCount > PDF_MAX_ROW_COUNT;
  const caption = joinCaption(
    profile?.name,
    filter.typeGroup && TYPE_GROUP_LABELS[filter.typeGroup],
    periodLabel,
    rowCount !== undefined && formatCount(rowCount, 'row'),
  );

  return (
    <Sheet title="Export history" caption={caption} onClose={onClose}>
      <ListCard>
        <ChoiceRow
          role="radio"
          title="CSV"
          caption="Opens in any spreadsheet"
          leading={<IconTile icon={TableIcon} tint="green" />}
          isSelected={format === 'csv'}
          disabled={isPending}
          onPress={() => setFormat('csv')}
        />
        <ChoiceRow
          role="radio"
          title="PDF"
          caption="Ready to print, with totals"
          leading={<IconTile icon={FilePdfIcon} tint="orange" />}
          isSelected={format === 'pdf'}
          disabled={isPending || isTooLongForPdf}
          onPress={() => setFormat('pdf')}
        />
      </ListCard>
      {isTooLongForPdf && (
        <Banner message={describeRefusal({ code: 'pdfTooLong', maxRowCount: PDF_MAX_ROW_COUNT })} />
      )}
      {rowCount === 0 && <Banner message="Nothing to export. Choose other days or filters." />}
      {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
      {progress !== null && <ProgressBar fraction={progress} label="Export progress" />}
      <Button
        label={`Share ${format.toUpperCase()}`}
        icon={ExportIcon}
        isBusy={isPending}
        disabled={rowCount === 0}
        onPress={() => run(format)}
      />
    </Sheet>
  );
}
