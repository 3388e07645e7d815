// Jest loads this in place of every style sheet.
