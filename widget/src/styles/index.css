@import './base.css';
@import './frame.css';
@import './thread.css';
@import './composer.css';
