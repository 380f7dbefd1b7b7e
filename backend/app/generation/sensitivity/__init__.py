"""Scores a question against weighted cue lexicons for crisis, distress and advisory categories."""
