import { defineStrings } from './define-strings';

export const exportStrings = defineStrings({
  en: {
    destinations: { share: 'Share', save: 'Save to a folder' },
    exporting: (title: string) => `Exporting “${title}”`,
    exported: (fileName: string) => `Exported “${fileName}”`,
    inactiveEditsOmitted:
      'Edits made in another encoding are not in it. Choose that encoding to export them.',
    exportFailed: (title: string) => `“${title}” could not be exported`,
  },
  ko: {
    destinations: { share: '공유', save: '폴더에 저장' },
    exporting: (title) => `“${title}” 내보내는 중`,
    exported: (fileName) => `“${fileName}” 파일을 내보냈어요`,
    inactiveEditsOmitted: '다른 인코딩에서 고친 내용은 빠졌어요. 그 인코딩을 고른 뒤 다시 내보내 주세요.',
    exportFailed: (title) => `“${title}” 내보내기에 실패했어요`,
  },
});
