.tile {
  position: absolute;
  box-sizing: border-box;
  padding: 0;
  border: 0 solid;
  background: none;
  white-space: pre;
  text-align: left;
  outline-offset: -2px;
}

button.tile {
  cursor: pointer;
}

button.tile:active {
  opacity: 0.6;
}

.tile-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.tile-lines {
  display: -webkit-box;
  -webkit-box-orient: vertical;

  overflow: hidden;
  white-space: normal;
  overflow-wrap: anywhere;
}
