import {useFormatters} from '../../../shared/hooks/useFormatters';

const MISSING_FIGURE = '–';

export function useFigureFormatters() {
  const {formatNumber} = useFormatters();

  function formatFigure(
    value: number | null,
    options: Intl.NumberFormatOptions,
  ): string {
    return value === null ? MISSING_FIGURE : formatNumber(value, options);
  }

  return {
    formatRate: (rate: number | null) => formatFigure(rate, {style: 'percent'}),
    formatRating: (rating: number | null) =>
      formatFigure(rating, {
        minimumFractionDigits: 1,
        maximumFractionDigits: 1,
      }),
  };
}
