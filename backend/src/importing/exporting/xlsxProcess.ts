import writeWorkbook from 'write-excel-file/node';

// Every cell is typed and formatted as text, so none is run, and a 1/2 typed later is no date.
process.once('message', async (rows: string[][]) => {
  const data = rows.map((cells) => cells.map((value) => ({ value, type: String, format: '@' })));
  const columns = rows[0]!.map((name) => ({
    width: /question|explanation|problems/.test(name) ? 50 : 16,
  }));
  const workbook = writeWorkbook(data, { sheet: 'Drafts', columns, stickyRowsCount: 1 });
  process.send!(await workbook.toBuffer());
});
