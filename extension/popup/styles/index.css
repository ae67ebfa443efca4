@import './base.css';
@import './header.css';
@import './ruleRow.css';
@import './grid.css';
@import './tileIcons.css';
@import './panels.css';
