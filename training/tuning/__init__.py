"""Tunes the sentence encoder to history questions."""
