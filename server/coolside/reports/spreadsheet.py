"""CSV that a spreadsheet opens with its columns, numbers and text intact."""

import csv
import io
from collections.abc import Iterable
from datetime import time
from decimal import Decimal

from babel import localedata
from babel.numbers import get_decimal_symbol

from coolside.core.schemas import format_clock_time
from coolside.core.translations import Locale

# Excel also starts a formula with the full-width forms.
FORMULA_PREFIXES = tuple("=+-@\t\r＝＋－＠")


class CsvEncoder:
    def __init__(self, locale: Locale, *, region: str) -> None:
        regional_locale = f"{locale}_{region}"
        self._decimal_symbol = get_decimal_symbol(
            regional_locale if localedata.exists(regional_locale) else locale
        )
        # Where the decimal symbol is a comma, Excel splits columns only at semicolons.
        self._delimiter = ";" if self._decimal_symbol == "," else ","

    def encode_rows(self, rows: Iterable[Iterable[object]]) -> bytes:
        buffer = io.StringIO()
        # Text is always quoted, so a spreadsheet that tries several delimiters cannot split it.
        writer = csv.writer(buffer, delimiter=self._delimiter, quoting=csv.QUOTE_ALL)
        writer.writerows(map(self._format_cell, row) for row in rows)
        return buffer.getvalue().encode()

    def _format_cell(self, value: object) -> object:
        match value:
            case str() if value.startswith(FORMULA_PREFIXES):
                return f"'{value}"
            case Decimal():
                return f"{value:f}".replace(".", self._decimal_symbol)
            case time():
                return format_clock_time(value)
        return value
