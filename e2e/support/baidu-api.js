/**
 * A stand-in for the Baidu JS API GL script, with the members of @types/bmapgl that the map page
 * calls. It draws nothing, and exposes the map as `window.standInMap`.
 */
class StandInMap {
  overlays = [];
  viewportChangeCount = 0;
  listeners = {};

  constructor(containerId) {
    window.standInMap = this;
    document.getElementById(containerId).addEventListener('click', () =>
      this.listeners.click({
        latlng: new window.BMapGL.Point(120.6, 31.3),
        point: new window.BMapGL.Point(13_425_276, 3_649_652),
      }),
    );
    setTimeout(() => this.listeners.tilesloaded());
  }

  addEventListener(type, listener) {
    this.listeners[type] = listener;
  }

  centerAndZoom() {
    this.viewportChangeCount += 1;
  }

  setViewport() {
    this.viewportChangeCount += 1;
  }

  addControl() {}

  addOverlay(overlay) {
    this.overlays.push(overlay);
  }

  removeOverlay(overlay) {
    this.overlays.splice(this.overlays.indexOf(overlay), 1);
  }
}

window.BMapGL = {
  Map: StandInMap,
  Icon: class {},
  Size: class {},
  ZoomControl: class {},
  Point: class {
    constructor(lng, lat) {
      Object.assign(this, { lng, lat });
    }
  },
  Marker: class {
    constructor(position) {
      this.position = position;
    }
    setPosition(position) {
      this.position = position;
    }
    setZIndex() {}
  },
  Polyline: class {
    setPath() {}
  },
};

window[new URL(document.currentScript.src).searchParams.get('callback')]();
