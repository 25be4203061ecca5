.tile {
  position: absolute;
  white-space: pre;
  text-align: left;
  outline-offset: -2px;
}

button.tile:active {
  opacity: 0.6;
}

.tile-lines-1 {
  overflow: hidden;
  text-overflow: ellipsis;
}

.tile-lines-2 {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
